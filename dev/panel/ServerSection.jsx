import axios from 'axios';
import { useEffect, useState } from 'react';
import { SERVER_PATHS } from '../vite/protocol.mjs';
import SegmentedControl from './SegmentedControl';

const SWITCH_OPTIONS = [
  [{}, 'Scores'],
  [{ delaySeconds: 8 }, 'Slow'],
  [{ isMalformed: true }, 'Malformed'],
  [{ refusalCode: 'internal_error' }, 'Refused'],
  [{ unusableZone: 'crown' }, 'Unusable'],
];

/** The default switches of the stand-in server. */
export default function ServerSection() {
  const [switches, setSwitches] = useState(SWITCH_OPTIONS[0][0]);

  useEffect(() => {
    axios.put(`${SERVER_PATHS.standIn}/control/switches`, switches);
  }, [switches]);

  return (
    <section>
      <h2>Stand-in server</h2>
      <SegmentedControl
        label="Analysis response"
        options={SWITCH_OPTIONS}
        value={switches}
        onChange={setSwitches}
      />
    </section>
  );
}
