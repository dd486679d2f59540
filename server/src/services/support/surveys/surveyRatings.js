export const SURVEY_RATINGS = [
  { rating: 1, label: 'Awful' },
  { rating: 2, label: 'Poor' },
  { rating: 3, label: 'Okay' },
  { rating: 4, label: 'Good' },
  { rating: 5, label: 'Great' },
];

export function buildRatingLinks(surveyUrl) {
  return SURVEY_RATINGS.map((option) => ({
    ...option,
    url: `${surveyUrl}?rating=${option.rating}`,
  }));
}
