import AsyncStorage from "@react-native-async-storage/async-storage";
import { newId } from "@/device/ids";
import { makingRoom } from "@/sync/make-room";
import type { KeyValueStore } from "@/sync/ports";
import { createRecords } from "@/sync/records";

export const storage: KeyValueStore = makingRoom(AsyncStorage, newId);

export const records = createRecords(storage, newId);
