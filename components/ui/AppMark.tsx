import { Image } from 'react-native';

export function AppMark({ size }: { size: number }) {
  return <Image aria-hidden alt="" source={require('@/assets/mark.png')} style={{ width: size, height: size }} />;
}
