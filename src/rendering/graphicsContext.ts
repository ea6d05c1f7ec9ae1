/** An image in the app bundle: the value of importing a `.jpg` or `.png` file. */
export type BundledImage = number;

/** Resolves to a value that `texImage2D` accepts on this platform. */
export type LoadTextureSource = (image: BundledImage) => Promise<TexImageSource>;
