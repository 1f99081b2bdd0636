# In library order.
taskGroups:
  rolling-drills: { name: Rolling drills, apparatus: mat, kind: drill }
  support-and-inversion-drills: { name: Arm and upside-down drills, apparatus: mat, kind: drill }
  forward-rolls: { name: Forward rolls, apparatus: mat, kind: skill }
  backward-rolls: { name: Backward rolls, apparatus: mat, kind: skill }
  handstand-rotations: { name: Handstand rotations, apparatus: mat, kind: skill }
  springs: { name: Springs, apparatus: mat, kind: skill }
  handstands: { name: Handstands, apparatus: mat, kind: skill }
  one-leg-balances: { name: One-leg balances, apparatus: mat, kind: skill }

  vault-drills: { name: Vault drills, apparatus: vault, kind: drill }
  counter-rotation-vaults:
    name: Straddle and squat vaults
    apparatus: vault
    kind: skill
    safetyNote: >-
      In one lesson, do these before rolling vaults, never after. The feeling of rolling stays
      in your body and can tip you forward.
  rotation-vaults:
    name: Rolling and spring vaults
    apparatus: vault
    kind: skill
    safetyNote: >-
      Finish your straddle and squat vaults first. Do not go back to them in the same lesson,
      because the feeling of rolling stays in your body.

  hanging-drills: { name: Hanging drills, apparatus: bar, kind: drill }
  support-drills: { name: Support drills, apparatus: bar, kind: drill }
  rotation-drills: { name: Turning drills, apparatus: bar, kind: drill }
  forward-hip-circles: { name: Forward hip circles, apparatus: bar, kind: skill }
  forward-leg-circles: { name: Forward leg circles, apparatus: bar, kind: skill }
  backward-hip-circles: { name: Backward hip circles, apparatus: bar, kind: skill }
  backward-leg-circles: { name: Backward leg circles, apparatus: bar, kind: skill }
  hanging-swings: { name: Hanging swings, apparatus: bar, kind: skill }
