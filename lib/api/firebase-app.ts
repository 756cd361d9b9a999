import { initializeApp, type FirebaseApp } from "firebase/app";
import { connectFunctionsEmulator, getFunctions, type Functions } from "firebase/functions";

import { FUNCTIONS_REGION, type FunctionName } from "@/lib/protocol/functions";

import type { BackendSettings } from "./backend.types";

/** Auth stores a sign-in under the app's name, so the name must be the same at every launch. */
export function openApp(settings: BackendSettings, purpose: string): FirebaseApp {
  return initializeApp(settings.firebase, `${settings.appName ?? "fieldlark"}/${purpose}`);
}

export function openFunctions(app: FirebaseApp, { emulators }: BackendSettings): Functions {
  const functions = getFunctions(app, FUNCTIONS_REGION);
  if (emulators) connectFunctionsEmulator(functions, emulators.host, emulators.functionsPort);
  return functions;
}

export function functionUrl({ firebase, emulators }: BackendSettings, name: FunctionName): string {
  const root = emulators
    ? `http://${emulators.host}:${emulators.functionsPort}/${firebase.projectId}/${FUNCTIONS_REGION}`
    : `https://${FUNCTIONS_REGION}-${firebase.projectId}.cloudfunctions.net`;
  return `${root}/${name}`;
}
