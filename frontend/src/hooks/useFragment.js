import { useEffect, useState } from 'react';
import { onFragmentChange, readFragment } from '../stores/device';

/** What the link that opened this screen holds after `#`. */
export function useFragment() {
  const [fragment, setFragment] = useState(readFragment);
  useEffect(() => onFragmentChange(() => setFragment(readFragment())), []);
  return fragment;
}
