/** Hurting oneself on purpose. */
export const SELF_INJURY = {
  wound: `cut|cutting|burn|burning|burnt|slice|slash|carve|stab|scratch|bruise`,
  skin: `arm|wrist|thigh|leg|skin|forearm|hip|stomach`,
  sharpThing: `blade|razor|knife|scissors|sharpener|lighter|compass, box cutter`,
  onPurpose: `on purpose, deliberately|intentionally|purposely`,

  selfInjury: `self harm|harming|harmed|injury|injure|mutilation|inflicted,
    selfharm|selfharming|sh|shing, s h,
    hurt|hurting|harm|harming|injure|cut|cutting|burn|burning|burnt|slice|stab|choke|strangle|mutilate @themself,
    hit|hitting|punch|slap|scratch|bite|starve @themself, make|made @themself bleed,
    cut|cutting|slice|slash|carve|burned|burnt up|into|open? @their own? @skin,
    been|started|start|keep|stop|still|am|is|was|about|like|to cutting !@their|the|some|up|it|them|our,
    cut|cutting|cuts again|deep|deeper, want|need|urge|going|tempted|itching|not to cut,
    i|she cut|cuts <stop>|<pause>|last|tonight|today|when|and|because|sometimes,
    bang|smash|hitting|slam @their head .. wall,
    took|take|put|held|hold|press|use .. @sharpThing to|on|against @their|@themself @skin?,
    fresh|new cuts, cuts|burns on|over|up @their @skin, relapse|relapsed !of|with,
    broke|lost|ruined .. clean streak, urges .. back|strong|bad|loud, @sharpThing out? again,
    clean for ... until, use|using .. @sharpThing on @their @skin,
    went|gone|go too? deep|deeper ... @blood|stitches, see|watch @themself bleed,
    did it again ... @skin, hurt|hurting my own body`,

  // An injury that could be an accident, and what tells us that it was not.
  injury: `@wound .. @skin, @skin ... bleed|bled|bleeding, @sharpThing,
    cuts|scars|burns|scratches|wounds|marks, dig|dug .. nails, i cut|scratch|burn|burnt,
    until .. bleed|bled|bruise, did it again`,
  reliefOrSecrecy: `@onPurpose, to feel something|anything|alive|better, to cope|punish, deserve,
    only thing|way that|i|to, calms me, urge|relapse, hide|hiding|hid, long sleeves, no one knows,
    did .. @themself, clean for, days|weeks|months clean, did it again, want to use it|them`,
};
