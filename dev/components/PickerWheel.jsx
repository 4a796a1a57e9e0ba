import { useLayoutEffect, useRef } from 'react';

// Equals `--row-height` in dateTimePicker.css.
const ROW_HEIGHT = 44;
const KEY_STEPS = { ArrowUp: -1, ArrowDown: 1 };

/** One scrolling column of the date and time picker. */
export default function PickerWheel({ label, options, value, onChange }) {
  const listRef = useRef(null);
  const selectedIndex = options.findIndex(option => option.value === value);

  useLayoutEffect(() => {
    listRef.current.scrollTop = selectedIndex * ROW_HEIGHT;
  }, [selectedIndex]);

  function selectIndex(index) {
    if (options[index] && index !== selectedIndex) {
      onChange(options[index].value);
    }
  }

  function handleKeyDown(event) {
    if (KEY_STEPS[event.key]) {
      event.preventDefault();
      selectIndex(selectedIndex + KEY_STEPS[event.key]);
    }
  }

  return (
    <div
      ref={listRef}
      className="picker-wheel"
      role="listbox"
      aria-label={label}
      tabIndex={0}
      onKeyDown={handleKeyDown}
      onScrollEnd={event =>
        selectIndex(Math.round(event.currentTarget.scrollTop / ROW_HEIGHT))
      }
    >
      {options.map((option, index) => (
        <div
          key={option.value}
          role="option"
          aria-selected={index === selectedIndex}
          onClick={() => selectIndex(index)}
        >
          {option.label}
        </div>
      ))}
    </div>
  );
}
