/** The presses that lead to the lock's sheet. `everySheet.test.js` describes the shape. */

export default {
  Settings: [['lock', 'App lock']],
};
