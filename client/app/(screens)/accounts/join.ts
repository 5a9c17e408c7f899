import { currentPath, replacePath } from "@/device/address";
import { openSession, type SigningIn } from "@/stores/session";

/** Opens a session from an invite or a sign-up, and leaves its spent link behind. */
export async function join(call: SigningIn, keepSignedIn?: boolean): Promise<void> {
  const link = currentPath();
  // The signed-in area reads the address as soon as the session opens.
  replacePath("/");
  try {
    await openSession(call, keepSignedIn);
  } catch (failure) {
    replacePath(link);
    throw failure;
  }
}
