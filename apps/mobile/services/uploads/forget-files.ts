import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { SHARED_FOLDER } from './share';

/** The two pickers copy what was picked into folders of these names. */
const FOLDERS = [SHARED_FOLDER, 'DocumentPicker', 'ImagePicker'];

async function removeFolder(name: string): Promise<void> {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** Removes the files and pictures that were opened, exported or picked. One that resists does not keep the rest. */
export async function forgetFiles(): Promise<void> {
  await Promise.allSettled([...FOLDERS.map(removeFolder), Image.clearDiskCache(), Image.clearMemoryCache()]);
}
