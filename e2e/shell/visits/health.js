/** The presses that lead to the sheets of health. `everySheet.test.js` describes the shape. */

export default {
  Health: [
    ['log', 'Edit today’s log'],
    ['cycleMethod', 'How this is estimated'],
    ['cycleHistory', 'Cycle history'],
    ['period', 'Mark a past period'],
    ['doctorSummary', 'Summary for a doctor'],
    ['healthSharing', 'What I share'],
    ['whatHelps', 'What helps me'],
    ['ownSigns', 'My own signs', ['ownSign', 'Add a sign']],
    ['cyclePause', 'Pause predictions'],
  ],
  FirstHealth: [['pastStarts', 'Add past starts']],
};
