/** How sheets move, on phones and in browsers. */

export const SHEET_ENTER_MS = 240;
export const SHEET_LEAVE_MS = 160;

/** How far a finger goes down a sheet's header before it drags the sheet. */
export const DRAG_START = 8;

/** Whether a drag that ends this far down, at this many points a second, closes its sheet. */
export const closesSheet = (distance, speed) => distance > 100 || speed > 800;
