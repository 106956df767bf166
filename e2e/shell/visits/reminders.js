/** The presses that lead to the sheets of reminders. `everySheet.test.js` describes the shape. */

export default {
  Settings: [['upcomingReminders', 'Upcoming reminders']],
};
