export * from "./actions";
export * from "./environment";
export * from "./fakeApi";
export * from "./renderPage";
