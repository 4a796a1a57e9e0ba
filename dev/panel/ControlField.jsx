import { controls } from '../preview/stores';
import { useSharedStore } from '../preview/useSharedStore';
import SegmentedControl from './SegmentedControl';

/** A choice that edits the control `name`. */
export default function ControlField({ name, label, options }) {
  const state = useSharedStore(controls);

  return (
    <SegmentedControl
      label={label}
      options={options}
      value={state[name]}
      onChange={value => controls.setState({ [name]: value })}
    />
  );
}
