// Two native Modals at once can freeze iOS. This fails any test that ever has two mounted.
import { useLayoutEffect } from 'react';

export const modals = { mounted: 0, most: 0 };

function mockModal({ children }) {
  // eslint-disable-next-line react-hooks/rules-of-hooks -- Jest lets a mock use only names that start with "mock"
  useLayoutEffect(() => {
    modals.most = Math.max(modals.most, ++modals.mounted);
    // Counted until the commit is over, since swapping one for another freezes iOS too.
    return () => queueMicrotask(() => (modals.mounted -= 1));
  }, []);
  return children;
}

jest.mock('react-native/Libraries/Modal/Modal', () => ({ __esModule: true, default: mockModal }));

afterEach(() => {
  const { most } = modals;
  modals.most = 0;
  if (most > 1) throw new Error(`${most} native Modals were mounted at once. Use a Sheet or an Overlay.`);
});
