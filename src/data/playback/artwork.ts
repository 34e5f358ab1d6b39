import { Asset } from 'expo-asset';

/** The picture that the lock screen shows beside a lesson's title. */
export const artworkAsset = () => Asset.fromModule(require('../../../assets/icon.png') as number);
