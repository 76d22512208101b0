import { useState } from "react";
import { formatCoordinate } from "../../domain/geo/formatCoordinate.js";
import { parseCoordinate } from "../../domain/geo/parseCoordinate.js";
import { RADIUS_LIMITS, siteOf } from "../../domain/time/jobs.js";
import { useAppState } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import { parseLength } from "../../utils/parseLength.js";
import { formatDistance } from "../../utils/units.js";
import CoordinateField from "../CoordinateField.js";
import FormSheet from "../FormSheet.js";
import LengthField from "../LengthField.js";
import TakePositionButton from "./TakePositionButton.js";

const readSite = (text) => (text.trim() ? parseCoordinate(text) : { lat: null, lon: null });

/** A job's site and its radius. Clearing the position removes the site. */
export default function SiteSheet({ job, onClose }) {
  const { jobs } = useAppState();
  const [units] = useSetting("units");
  const [format] = useSetting("coordinateFormat");
  const saved = siteOf(job);
  const savedSiteText = saved ? formatCoordinate(saved, format) : "";
  const savedRadiusText = formatDistance(job.siteRadiusM, units);
  const [siteText, setSiteText] = useState(savedSiteText);
  const [radiusText, setRadiusText] = useState(savedRadiusText);

  // Both texts are rounded, so an untouched field must not change what is stored.
  const site = saved && siteText === savedSiteText ? saved : readSite(siteText);
  const radius =
    radiusText === savedRadiusText
      ? { lengthM: job.siteRadiusM }
      : parseLength(radiusText, { units, ...RADIUS_LIMITS });
  const cleared = site.lat === null;

  return (
    <FormSheet
      title="Job site"
      {...(saved && cleared ? { submitLabel: "Remove site", tone: "destructive" } : {})}
      canSubmit={!site.error && !radius.error && Boolean(saved || !cleared)}
      dirty={siteText !== savedSiteText || radiusText !== savedRadiusText}
      onSubmit={() => jobs.update(job.id, { siteLat: site.lat, siteLon: site.lon, siteRadiusM: radius.lengthM })}
      onClose={onClose}
    >
      <TakePositionButton onTake={(fix) => setSiteText(formatCoordinate(fix, format))} />
      <CoordinateField value={siteText} onChangeText={setSiteText} />
      <LengthField
        label="Radius"
        value={radiusText}
        onChangeText={setRadiusText}
        limits={RADIUS_LIMITS}
        placeholder={savedRadiusText}
        error={radiusText.trim() ? null : "Enter a radius."}
        hint="The reminder comes when you go beyond it."
      />
    </FormSheet>
  );
}
