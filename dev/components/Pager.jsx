import { Children, useRef, useState } from 'react';
import { View } from 'react-native';
import './pager.css';

const MIN_SWIPE_DISTANCE = 48;

/** Pages that are swiped with a finger or a mouse. */
export default function Pager({ pageIndex, onPageChange, children, style }) {
  const pages = Children.toArray(children);
  const [dragDistance, setDragDistance] = useState(0);
  const dragStartX = useRef(null);

  function startDrag(event) {
    dragStartX.current = event.isPrimary ? event.clientX : null;
  }

  function updateDrag(event) {
    if (dragStartX.current !== null) {
      setDragDistance(event.clientX - dragStartX.current);
    }
  }

  function endDrag(event) {
    const distance = event.clientX - (dragStartX.current ?? event.clientX);
    const nextIndex = pageIndex - Math.sign(distance);
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE && pages[nextIndex]) {
      onPageChange(nextIndex);
    }
    dragStartX.current = null;
    setDragDistance(0);
  }

  return (
    <View style={style}>
      <div
        className="pager"
        onPointerDownCapture={startDrag}
        onPointerMoveCapture={updateDrag}
        onPointerUpCapture={endDrag}
        onPointerLeave={endDrag}
      >
        <div
          className="pager-track"
          data-dragging={dragDistance !== 0}
          style={{
            translate: `calc(${-100 * pageIndex}% + ${dragDistance}px)`,
          }}
        >
          {pages.map((page, index) => (
            <div
              key={page.key}
              className="pager-page"
              aria-hidden={index !== pageIndex}
              inert={index !== pageIndex}
            >
              {page}
            </div>
          ))}
        </div>
      </div>
    </View>
  );
}
