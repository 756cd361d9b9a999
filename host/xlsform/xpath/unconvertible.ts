/** Says why an expression has no counterpart. Whoever reads the cell decides what follows. */
export class Unconvertible extends Error {}
