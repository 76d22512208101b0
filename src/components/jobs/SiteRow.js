import { useState } from "react";
import { formatCoordinate } from "../../domain/geo/formatCoordinate.js";
import { siteOf } from "../../domain/time/jobs.js";
import useIsMissing from "../../hooks/useIsMissing.js";
import usePointCompass from "../../hooks/usePointCompass.js";
import useSetting from "../../hooks/useSetting.js";
import { formatDistance } from "../../utils/units.js";
import Button from "../Button.js";
import ListRow from "../ListRow.js";
import Row from "../Row.js";
import SiteSheet from "./SiteSheet.js";

/** A job's site: tap it to edit, or send it to the compass. */
export default function SiteRow({ job }) {
  const [units] = useSetting("units");
  const [format] = useSetting("coordinateFormat");
  const noCompass = useIsMissing("magnetometer");
  const pointCompass = usePointCompass();
  const [editing, setEditing] = useState(false);
  const site = siteOf(job);

  return (
    <Row className="items-stretch">
      <ListRow
        icon="location"
        title={site ? `Site · ${formatDistance(job.siteRadiusM, units)} radius` : "Add site"}
        detail={site ? formatCoordinate(site, format) : "To be reminded when you leave"}
        className="flex-1"
        onPress={() => setEditing(true)}
      />
      {site && !noCompass ? (
        <Button
          label="Point compass at site"
          icon="compass"
          iconOnly
          tone="accent"
          className="w-16 rounded-card bg-card"
          onPress={() => pointCompass({ kind: "coordinate", ...site, name: job.name })}
        />
      ) : null}
      {editing && <SiteSheet job={job} onClose={() => setEditing(false)} />}
    </Row>
  );
}
