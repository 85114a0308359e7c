import { startStage, type Stage } from './stage';

/** One stage for the calling test file. It is ready once the first test runs. */
export function setUpStage(): Stage {
  const stage = {} as Stage;
  beforeAll(async () => {
    Object.assign(stage, await startStage());
  });
  afterEach(() => stage.closePhones());
  afterAll(() => stage.close());
  return stage;
}
