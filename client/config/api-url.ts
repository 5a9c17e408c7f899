import Constants from "expo-constants";

export const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;
