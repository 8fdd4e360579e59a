export interface Language {
  locale: string;
  /** Id, date, name, type, description, elapsed time, distance, file name, moving time and climb. */
  headings: string;
  types: Record<string, string>;
}

/** How Strava's exports word things. Finnish stands for a language that the reader doesn't know. */
export const LANGUAGES = {
  en: {
    locale: 'en-US',
    headings:
      'Activity ID|Activity Date|Activity Name|Activity Type|Activity Description|Elapsed Time|Distance|Filename|Moving Time|Elevation Gain',
    types: {},
  },
  de: {
    locale: 'de-DE',
    headings:
      'Aktivitäts-ID|Aktivitätsdatum|Name der Aktivität|Aktivitätsart|Aktivitätsbeschreibung|Verstrichene Zeit|Distanz|Dateiname|Bewegungszeit|Höhenzunahme',
    types: {
      Run: 'Lauf',
      Ride: 'Radfahrt',
      Hike: 'Wandern',
      Swim: 'Schwimmen',
      'E-Bike Ride': 'E-Bike-Radfahrt',
    },
  },
  fr: {
    locale: 'fr-FR',
    headings:
      "ID de l'activité|Date de l'activité|Nom de l'activité|Type d'activité|Description de l'activité|Temps écoulé|Distance|Nom du fichier|Durée de déplacement|Dénivelé positif",
    types: {
      Run: 'Course à pied',
      Ride: 'Vélo',
      Hike: 'Randonnée',
      Swim: 'Natation',
      'E-Bike Ride': 'Vélo électrique',
    },
  },
  es: {
    locale: 'es-ES',
    headings:
      'ID de actividad|Fecha de la actividad|Nombre de la actividad|Tipo de actividad|Descripción de la actividad|Tiempo transcurrido|Distancia|Nombre del archivo|Tiempo en movimiento|Desnivel positivo',
    types: {
      Run: 'Carrera',
      Ride: 'Bicicleta',
      Hike: 'Senderismo',
      Swim: 'Natación',
      'E-Bike Ride': 'Bicicleta eléctrica',
    },
  },
  nl: {
    locale: 'nl-NL',
    headings:
      'Activiteits-ID|Datum van activiteit|Naam activiteit|Activiteitstype|Beschrijving van activiteit|Verstreken tijd|Afstand|Bestandsnaam|Beweegtijd|Totale stijging',
    types: {
      Run: 'Hardloopsessie',
      Ride: 'Fietsrit',
      Hike: 'Wandeling',
      Swim: 'Zwemmen',
    },
  },
  ja: {
    locale: 'ja-JP',
    headings:
      'アクティビティID|アクティビティ実行日|アクティビティ名|アクティビティタイプ|説明|経過時間|距離|ファイル名|移動時間|獲得標高',
    types: {
      Run: 'ランニング',
      Ride: 'ライド',
      Hike: 'ハイキング',
      Swim: '水泳',
    },
  },
  fi: {
    locale: 'fi-FI',
    headings:
      'Tunnus|Päivä|Nimi|Laji|Kuvaus|Kulunut aika|Matka|Tiedosto|Liikkeelläoloaika|Nousu',
    types: { Run: 'Juoksu', Ride: 'Pyöräily', Hike: 'Vaellus', Swim: 'Uinti' },
  },
} satisfies Record<string, Language>;
