/** A file on the device. In a browser its bytes are in `blob`; on a phone they are behind `uri`. */
export interface PickedFile {
  uri: string;
  name: string;
  mime?: string;
  size?: number;
  blob?: Blob;
}

/** Null when access to the photos was refused. Closing the picker gives an empty list. */
export type GalleryPick = PickedFile[] | null;

export type GalleryKind = 'images' | 'videos';
