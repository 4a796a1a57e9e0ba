import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectAccess } from '../store/selectors/access';

/** Returns a function that opens a paid route, or the paywall for a free user. */
export function usePaidNavigation() {
  const navigation = useNavigation();
  const { hasPlus } = useSelector(selectAccess);

  return function navigateToPaid(routeName, params) {
    if (hasPlus) {
      navigation.navigate(routeName, params);
    } else {
      navigation.navigate('Paywall');
    }
  };
}
