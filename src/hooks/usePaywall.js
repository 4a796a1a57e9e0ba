import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { purchasePlus, restorePurchases } from '../store/thunks/subscription';

/**
 * Loads the store's offer and runs purchases and restores. `status` is
 * `loading`, `ready`, `purchasing`, `restoring`, `awaitingApproval`,
 * `purchaseFailed`, `nothingToRestore` or `unreachable`.
 */
export function usePaywall() {
  const dispatch = useDispatch();
  const { billing, haptics } = useServices();
  const [offer, setOffer] = useState(null);
  const [status, setStatus] = useState('loading');

  const loadOffer = useCallback(async () => {
    setStatus('loading');
    try {
      setOffer(await billing.getOffer());
      setStatus('ready');
    } catch {
      setStatus('unreachable');
    }
  }, [billing]);

  useEffect(() => {
    loadOffer();
  }, [loadOffer]);

  async function startPurchase() {
    setStatus('purchasing');
    try {
      const outcome = await dispatch(purchasePlus());
      setStatus(outcome === 'pending' ? 'awaitingApproval' : 'ready');
      if (outcome === 'purchased') {
        haptics.signalSuccess();
      }
    } catch {
      setStatus('purchaseFailed');
    }
  }

  async function startRestore() {
    setStatus('restoring');
    try {
      const hasSubscription = await dispatch(restorePurchases());
      setStatus(hasSubscription ? 'ready' : 'nothingToRestore');
    } catch {
      setStatus('unreachable');
    }
  }

  return { offer, status, loadOffer, startPurchase, startRestore };
}
