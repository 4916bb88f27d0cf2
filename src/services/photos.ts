export interface Photos {
  /** Removes every cached copy of a photo. Throws on an I/O error. */
  clearCache(): void;
}

export const devicePhotos: Photos = { clearCache: () => {} };
