import { getDevToolsSession } from "./devtools-session";

/** Gives the page a built-in authenticator that approves every prompt. */
export async function addVirtualAuthenticator(page) {
  const session = await getDevToolsSession(page);
  await session.send("WebAuthn.enable");
  await session.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
