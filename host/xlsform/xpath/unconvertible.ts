/** Says why an expression has no counterpart. Whoever reads the cell decides what follows. */
export class Unconvertible extends Error {}

/** A mistake for which ODK would refuse the form too, so leaving the cell out would only hide it. */
export class Mistake extends Unconvertible {}
