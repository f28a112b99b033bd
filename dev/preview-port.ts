/** The UDP relay takes the next port. */
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
