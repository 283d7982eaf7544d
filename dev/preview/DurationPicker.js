const padTwoDigits = value => String(value).padStart(2, '0');

const DurationPicker = ({ durationMin, onChange }) => (
  <input
    type="time"
    aria-label="Duration wheel"
    value={`${padTwoDigits(Math.floor(durationMin / 60) % 24)}:${padTwoDigits(durationMin % 60)}`}
    onChange={({ target }) => onChange((target.valueAsNumber || 0) / 60000)}
  />
);

export default DurationPicker;
