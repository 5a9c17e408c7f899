import AsyncStorage from "@react-native-async-storage/async-storage";
import { newId } from "@/device/ids";
import type { KeyValueStore } from "@/sync/ports";
import { createRecords } from "@/sync/records";

export const storage: KeyValueStore = AsyncStorage;

export const records = createRecords(storage, newId);
