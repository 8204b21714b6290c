import type { User } from '@/lib/api';

export interface FakeRequest<Body = unknown> {
  /** Path and query parameters. */
  params: Record<string, string | undefined>;
  body: Body;
  /** Null for a visitor. */
  user: User | null;
}

/** Returns the response body, or throws `FakeApiError`. */
export type FakeHandler = (request: FakeRequest<never>) => unknown;

export interface FakeModule<Data> {
  /** Mutable, so that a test can arrange and inspect it. */
  data: Data;
  /** Keyed like `GET /posts/{postId}`. */
  routes: Record<string, FakeHandler>;
}
