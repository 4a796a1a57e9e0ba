import { useAppLifecycle } from '../../hooks/useAppLifecycle';

/** Runs the launch, foreground and reconnection tasks once the store is ready. */
export default function AppLifecycle() {
  useAppLifecycle();
  return null;
}
