import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Shows `title` in the header once the content scrolls past `offset`. Returns the scroll props. */
export function useScrollTitle(title: string, offset: number): ScrollViewProps {
  const navigation = useNavigation();
  const [isScrolled, setIsScrolled] = useState(false);

  useEffect(() => {
    navigation.setOptions({ title: isScrolled ? title : '' });
  }, [isScrolled, navigation, title]);

  return {
    onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > offset),
    scrollEventThrottle: 32,
  };
}
