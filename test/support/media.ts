import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { FakeExternalFile } from '../fakes/fake-media-picker';
import { readMediaFixture, type MediaFixtureName } from '../fixtures/media';

/** Services whose storage holds each fixture as `media/<name>`. */
export function createServicesWithMedia(
  ...names: MediaFixtureName[]
): FakeServices {
  const services = createFakeServices();
  for (const name of names) {
    services.fileStorage.files.set(`media/${name}`, readMediaFixture(name));
  }
  return services;
}

export function createPickedFile(name: MediaFixtureName): FakeExternalFile {
  return new FakeExternalFile(name, readMediaFixture(name));
}
