/** The outcomes to simulate, by parameter name. In a browser these are the URL's query parameters. */
export type FakeOptions = Partial<Record<string, string>>;
