import * as v from 'valibot';

const DATABASE_URL_MESSAGE = 'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE';
const PORT_MESSAGE = 'PORT must be an integer from 0 to 65535';

const EnvironmentSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE)),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.pipe(
      v.optional(v.string(), '3000'),
      v.digits(PORT_MESSAGE),
      v.transform(Number),
      v.maxValue(65535, PORT_MESSAGE),
    ),
    TRUSTED_PROXIES: v.optional(v.string()),
  },
  DATABASE_URL_MESSAGE,
);

/** An empty variable counts as unset. Node would take an empty `HOST` as every interface. */
export function parseEnvironment(
  environment: NodeJS.ProcessEnv,
): v.InferOutput<typeof EnvironmentSchema> {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  return v.parse(EnvironmentSchema, Object.fromEntries(nonEmptyEntries));
}
