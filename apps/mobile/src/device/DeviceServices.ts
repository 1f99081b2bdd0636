import { type ComponentType, createContext } from 'react';

import { useRequiredContext } from '../lib/useRequiredContext';

import type { DocumentServices } from './DocumentServices';
import type { FileStore } from './FileStore';
import type { CameraProps, MicrophoneProps, Permissions } from './capture';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Dates are local and formatted as YYYY-MM-DD. The picker is open while it is mounted. */
export interface DatePickerProps {
  label: string;
  value?: string;
  minDate?: string;
  maxDate?: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/** Capabilities that need a phone or tablet. The entry point passes in the implementation. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  files: FileStore;
  documents: DocumentServices;
  permissions: Permissions;
  Camera: ComponentType<CameraProps>;
  Microphone: ComponentType<MicrophoneProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
