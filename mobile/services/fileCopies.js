/** The copies of a user's files that lie in the phone's cache folder, on their way in or out. */
import { Directory, Paths } from 'expo-file-system';

/** Holds the last export. */
export const EXPORTS = 'exports';

// The others are where the pickers and the photo shrinker leave their results.
const FOLDERS = [EXPORTS, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Removes these folders of the cache, by default all of them. */
export function removeFileCopies(names = FOLDERS) {
  for (const name of names) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
