import { SECOND_MS, toInstant } from '@eqt/core/time';
import type { Fix } from '@eqt/core/track/fix';
import { type Session, spanOf } from './course';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

const gpxPoint = ({ t, lat, lon, altM }: Fix): string => `
   <trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">
    <ele>${altM?.toFixed(1) ?? ''}</ele>
    <time>${toInstant(t).replace('.000', '')}</time>
    <extensions>
     <gpxtpx:TrackPointExtension>
      <gpxtpx:hr>141</gpxtpx:hr>
      <gpxtpx:cad>82</gpxtpx:cad>
     </gpxtpx:TrackPointExtension>
    </extensions>
   </trkpt>`;

const gpxTrack = ({ sport, segments }: Session): string => `
 <trk>
  <name>Ridge loop</name>${sport ? `<type>${sport}</type>` : ''}
  ${segments.map(fixes => `<trkseg>${fixes.map(gpxPoint).join('')}\n  </trkseg>`).join('')}
 </trk>`;

/** A GPX file laid out as watches and Strava write them, sensor readings included. */
export const gpxFile = (...sessions: Session[]): string => `${DECLARATION}
<gpx creator="StravaGPX" version="1.1" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">${sessions.map(gpxTrack).join('')}
</gpx>
`;

const tcxPoint = ({ t, lat, lon, altM }: Fix): string => `
     <Trackpoint>
      <Time>${toInstant(t)}</Time>
      <Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>
      <AltitudeMeters>${altM ?? ''}</AltitudeMeters>
     </Trackpoint>`;

function tcxActivity(session: Session): string {
  const { from, to } = spanOf(session);
  return `
  <Activity Sport="${session.sport ?? 'Other'}">
   <Id>${toInstant(from)}</Id>
   <Lap StartTime="${toInstant(from)}">
    <TotalTimeSeconds>${session.timerSec ?? (to - from) / SECOND_MS}</TotalTimeSeconds>
    <DistanceMeters>${session.distanceM ?? 0}</DistanceMeters>
    ${session.segments.map(fixes => `<Track>${fixes.map(tcxPoint).join('')}\n    </Track>`).join('')}
   </Lap>
   <Creator><Name>Test Watch 2</Name></Creator>
  </Activity>`;
}

export const tcxFile = (...sessions: Session[]): string => `${DECLARATION}
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
 <Activities>${sessions.map(tcxActivity).join('')}
 </Activities>
</TrainingCenterDatabase>
`;
