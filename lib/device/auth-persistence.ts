import AsyncStorage from "@react-native-async-storage/async-storage";
import { getReactNativePersistence, type Persistence } from "firebase/auth";

// Firebase ships this function for React Native but leaves it out of its types.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

/** Without this, Auth on a phone forgets its user at every launch. */
export function phoneAuthPersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
