/** Random ids in a browser, where uuid has a source of randomness of its own. */
import { v4 } from 'uuid';

/** A new uuid. */
export const newId = () => v4();
