/** What the phone itself asks for or lacks. */
export default {};
