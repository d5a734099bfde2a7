import { Hono } from "hono";
import { listRecords } from "../database/records";
import { answer, type AppEnv, idParam, memberOf, type Routes } from "../middleware/context";
import type { Parts } from "../parts";
import { openSignedFile, signPhoto } from "../services/photos/addresses";
import { type PhotoParent, uploadPhoto } from "../services/photos/upload";
import { requireRecord } from "../services/records/write";

/** Under /matches/:id and /players/:id. */
export function photoRoutes(parts: Parts, kind: PhotoParent["kind"]): Routes {
  return new Hono<AppEnv>()
    .get("/photos", async (c) => {
      const { id } = await requireRecord(parts.db, kind, c.get("teamId"), idParam(c, "id"));
      const photos = await listRecords(parts.db, "photo", { [`${kind}Id`]: id });
      return c.json(photos.map((photo) => signPhoto(parts, photo)));
    })
    .post("/photos", async (c) => {
      const photo = await uploadPhoto(parts, memberOf(c), { kind, id: idParam(c, "id") }, c.req.raw);
      return answer(c, photo && signPhoto(parts, photo), 201);
    });
}

/** Under /teams/:teamId. */
export function facePhotoRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>().get("/face-photos", async (c) => {
    const photos = await listRecords(parts.db, "photo", { teamId: c.get("teamId"), matchId: null });
    return c.json(photos.map((photo) => signPhoto(parts, photo)));
  });
}

export function photoFileRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>().get("/:folder/:name", async (c) => {
    const { folder, name } = c.req.param();
    const { file, secondsLeft } = await openSignedFile(parts, `${folder}/${name}`, c.req.query());
    const headers = {
      "Content-Type": "image/jpeg",
      "Cache-Control": `private, max-age=${secondsLeft}, immutable`,
    };
    return c.body(await file.arrayBuffer(), 200, headers);
  });
}
