import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import StandInPager from '../../../dev/components/Pager';
import NativePager from '../Pager';

jest.mock('../../../dev/components/pager.css', () => ({}));

const mockSetPage = jest.fn();

// The library sends its commands to a native view, which the test renderer lacks.
jest.mock('react-native-pager-view', () => {
  const { useImperativeHandle } = require('react');
  const { View: MockView } = require('react-native');
  return function PagerView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setPageWithoutAnimation: mockSetPage }));
    return <MockView testID="pager" {...props} />;
  };
});

function renderPager(initialIndex, Pager = NativePager) {
  const onPageChange = jest.fn();
  const createPager = pageIndex => (
    <Pager pageIndex={pageIndex} onPageChange={onPageChange}>
      {['a', 'b', 'c'].map(key => (
        <View key={key} />
      ))}
    </Pager>
  );
  mockSetPage.mockClear();
  render(createPager(initialIndex));
  return {
    onPageChange,
    setPageIndex: pageIndex => screen.rerender(createPager(pageIndex)),
  };
}

function emitEvent(name, nativeEvent) {
  fireEvent(screen.getByTestId('pager'), name, { nativeEvent });
}

function swipeToPage(position) {
  emitEvent('pageScrollStateChanged', { pageScrollState: 'dragging' });
  emitEvent('pageSelected', { position });
}

const ADAPTER = {
  Pager: NativePager,
  swipeToSecondPage: () => swipeToPage(1),
  getShownIndex: () =>
    mockSetPage.mock.lastCall?.[0] ??
    screen.getByTestId('pager').props.initialPage,
};

const STAND_IN = {
  Pager: StandInPager,
  swipeToSecondPage() {
    const pager = screen.UNSAFE_getByProps({ className: 'pager' });
    fireEvent(pager, 'pointerDownCapture', { isPrimary: true, clientX: 300 });
    fireEvent(pager, 'pointerUpCapture', { clientX: 100 });
  },
  getShownIndex: () =>
    screen
      .UNSAFE_getAllByProps({ className: 'pager-page' })
      .findIndex(page => !page.props.inert),
};

describe.each([
  ['adapter', ADAPTER],
  ['stand-in', STAND_IN],
])('Pager contract: %s', (_name, driver) => {
  test('opens at pageIndex', () => {
    renderPager(2, driver.Pager);

    expect(driver.getShownIndex()).toBe(2);
  });

  test('reports a swipe', () => {
    const { onPageChange } = renderPager(0, driver.Pager);

    driver.swipeToSecondPage();

    expect(onPageChange.mock.calls).toEqual([[1]]);
  });

  test('moves to a changed pageIndex', () => {
    renderPager(0, driver.Pager).setPageIndex(2);

    expect(driver.getShownIndex()).toBe(2);
  });
});

test('does not interrupt a swipe when pageIndex follows it', () => {
  const { setPageIndex } = renderPager(0);

  swipeToPage(1);
  setPageIndex(1);

  expect(mockSetPage).not.toHaveBeenCalled();
});

test('ignores a late report of an earlier pageIndex', () => {
  const { onPageChange, setPageIndex } = renderPager(0);
  setPageIndex(1);
  setPageIndex(2);

  emitEvent('pageSelected', { position: 1 });

  expect(onPageChange).not.toHaveBeenCalled();
});

test('reports a page that a screen reader selects without a drag', () => {
  const { onPageChange } = renderPager(0);

  emitEvent('pageSelected', { position: 1 });

  expect(onPageChange).toHaveBeenCalledWith(1);
});

test('reports a swipe back to an earlier pageIndex', () => {
  const { onPageChange, setPageIndex } = renderPager(0);
  setPageIndex(1);
  setPageIndex(2);

  swipeToPage(1);

  expect(onPageChange).toHaveBeenCalledWith(1);
});
