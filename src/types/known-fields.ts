/** A loose schema carries a later release's fields through a save. This is its type without them, so that a typo doesn't compile. */
export type KnownFields<T> = { [K in keyof T as string extends K ? never : K]: T[K] };
