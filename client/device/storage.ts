import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStore } from "@/sync/ports";
import { createRecords } from "@/sync/records";
import { newId } from "./ids";

export const storage: KeyValueStore = AsyncStorage;

export const records = createRecords(storage, newId);
