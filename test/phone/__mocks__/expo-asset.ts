import { Platform } from 'react-native';

/** As in a release build: on Android a bundled picture is a resource, with a name and no URL. */
export class Asset {
  localUri = null;
  downloaded = false;

  constructor(fields) {
    Object.assign(this, fields);
  }

  static fromModule() {
    const uri = Platform.OS === 'android' ? 'assets_icon' : 'file:///bundle/icon.png';
    return new Asset({ name: 'icon', type: 'png', uri, localUri: uri, downloaded: true });
  }

  async downloadAsync() {
    if (!this.downloaded) this.localUri = 'file:///cache/icon.png';
    return this;
  }
}
