/** The Dates tab, its sheets and its cards on Home. */
export default { year: '{{year}}', previousYear: 'Previous year', nextYear: 'Next year' };
