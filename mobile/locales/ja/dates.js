/** The Dates tab, its sheets and its cards on Home. */
export default { year: '{{year}}年', previousYear: '前の年', nextYear: '次の年' };
