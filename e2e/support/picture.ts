/** A picture's size, and its colour at spots given from 0 to 1, rounded to the likes of "f00". */
export function coloursAt(page, file, spots) {
  return page.evaluate(
    async ({ bytes, spots }) => {
      const picture = await createImageBitmap(new Blob([bytes]));
      const { width, height } = picture;
      const pen = new OffscreenCanvas(width, height).getContext("2d");
      pen.drawImage(picture, 0, 0);
      const colours = spots.map(([x, y]) => {
        const [red, green, blue] = pen.getImageData(x * width, y * height, 1, 1).data;
        return [red, green, blue].map((channel) => (channel < 160 ? "0" : "f")).join("");
      });
      return { width, height, colours };
    },
    { bytes: new Uint8Array(file), spots },
  );
}
