/** What Strava, watches and this app call an activity that nobody named. */
const UNNAMED = new RegExp(
  `^(${[
    '((morning|lunch|afternoon|evening|night) )?((trail|virtual|gravel|mountain ?bike|treadmill|indoor|outdoor) ?)?(run|ride|walk|hike|activity|workout)',
    "([\\p{L}.'-]+ )?((trail|treadmill|road|indoor|gravel|mountain) )?(running|cycling|biking)( [\\d/.:, -]+([ap]m)?)?",
    'untitled|[\\d/.:TZ_ -]+',
    '(lauf|fahrt|radfahrt) (am \\p{L}+|in der nacht)|(morgen|mittags|nachmittags|abend|nacht)(lauf|radfahrt)',
    "(course à pied|sortie vélo|trail) (le matin|matinale|le midi|dans l'après-midi|en soirée|de nuit)",
    '(carrera|bicicleta|vuelta ciclista) (de|por la|a la hora del) (mañana|almuerzo|tarde|noche)',
    '(ochtend|lunch|middag|namiddag|avond|nacht)(loop|rit)',
  ].join('|')})$`,
  'iu',
);

export const isNamed = (title: string): boolean => !UNNAMED.test(title);
