import type { ConnectivityService } from './connectivity';
import type { PhotoLibrary } from './devicePhotoLibrary';
import type { PushService } from './pushService';
import type { AppLinks } from '../../config';
import type { FirebaseHandles } from '../data/firebaseHandles';

/** The dependencies that an entry point passes to `App`. */
export interface Services {
  firebase: FirebaseHandles;
  push: PushService;
  connectivity: ConnectivityService;
  photoLibrary: PhotoLibrary;
  links: AppLinks;
}
