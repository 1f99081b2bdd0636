name: Spotted handstand to bridge
japaneseName: 補助倒立ブリッジ
japaneseReading: ほじょとうりつぶりっじ
taskGroup: handstand-rotations
position: 1
stage: elementary-3-4
preparatorySkillIds: [mat-wall-handstand, mat-candlestick, mat-wall-walk, mat-bridge]
explanation: >-
  Two helpers kneel facing each other, with a gap for you between them. Kick up to a handstand in
  that gap and feel their hands meet your back. Keep looking at the mat and let your toes travel on
  over your head. The helpers carry some of your weight, so everything happens in slow motion. Use
  that time to notice your armpits opening and your whole back curving. Your arms stay straight
  until both feet are down and you are holding a bridge. To get down, tuck your chin and let the
  helpers lower you onto your shoulders.
keyPoints:
  - text: Kick right up to a handstand between your helpers.
    keyframe: handstand
  - text: Feel their hands on your back, then let your toes tip over.
    keyframe: shoulders back
  - text: Curve slowly, with straight arms and eyes on the mat.
    keyframe: arch
  - text: Put both feet down together and hold the bridge.
    keyframe: feet land
feelCues: [Slow-motion rainbow, Armpits open wide, Toes search for the mat]
commonMistakes:
  - symptom: Your elbows fold as soon as you feel the helpers.
    correction: They only slow you down, so go on pushing the mat away.
    remedialSkillId: mat-wall-handstand
  - symptom: You look for your feet and your bottom drops.
    correction: Watch the space between your thumbs and lift your belly button.
    remedialSkillId: mat-bridge
safetyNote: >-
  Be able to push up into a bridge first. Your coach must be one of the helpers or show them
  exactly how to hold. Helpers keep their faces away from your legs and hold on until you are lying
  down.
requiresInstructor: true
quiz:
  - prompt: Where do the helpers hold you?
    options: [Round your neck, Under your back, By your wrists]
    correctIndex: 1
    reason: Hands under your back can slow the whole arch down.
  - prompt: Which shape comes just before you arch?
    options: [A tight tuck, A straddle sit, A handstand]
    correctIndex: 2
    reason: Getting tall first leaves room to curve over.
  - prompt: The helpers have got you. What do your arms do?
    options: [Keep pushing, Relax, Reach for a helper]
    correctIndex: 0
    reason: Your own arms are still what keeps your head up.
  - prompt: What happens if you look for your feet?
    options: [You land softly, Your bottom drops, Your arch gets rounder]
    correctIndex: 1
    reason: Pulling your chin to your chest flattens the arch.
  - prompt: How do your feet arrive?
    options: [Far apart, One long after the other, Both together]
    correctIndex: 2
    reason: Two feet share the landing and keep the bridge level.
